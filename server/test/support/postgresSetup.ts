import {startLocalPostgres} from '../../../scripts/postgres';

export default async function setup(project) {
  const postgres = await startLocalPostgres();
  project.provide('postgresUrl', postgres.url);
  return () => postgres.remove();
}
