// Gradle and Xcode run this before a release build, with the API_URL that it would carry.
const {isIP} = require('node:net');

const DEVELOPMENT_HOST =
  /^[^.]*$|(^|\.)(localhost|local|test|invalid|example|example\.(com|org|net))$/;

function isPublicHttps(address) {
  if (!URL.canParse(address)) return false;
  const {protocol, hostname} = new URL(address);
  return (
    protocol === 'https:' && !isIP(hostname) && !DEVELOPMENT_HOST.test(hostname)
  );
}

const [address = ''] = process.argv.slice(2);
if (!isPublicHttps(address)) {
  console.error(
    `error: a release needs API_URL in app/.env.release to be your server's public https:// name, but it is "${address}".`,
  );
  process.exitCode = 1;
}
