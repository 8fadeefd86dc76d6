<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Vehicle Maintenance Savings demo</title>
  <style>
    :root {
      color-scheme: light dark;
    }
    body {
      margin: 0;
      padding: 16px;
      font: 15px/1.4 system-ui;
      text-align: center;
      color: light-dark(#111827, #fff);
      background: light-dark(#f1f5f9, #1a2438);
    }
    h1 {
      margin: 0;
      font-size: 20px;
    }
    h2 {
      margin: 0 0 8px;
      font-size: 15px;
    }
    p {
      margin: 4px 0 16px;
    }
    main {
      display: flex;
      flex-wrap: wrap;
      justify-content: center;
      gap: 40px;
    }
    iframe {
      width: 390px;
      max-width: 90vw;
      height: clamp(600px, 100vh - 150px, 844px);
      border: 6px solid light-dark(#152d5e, #2e3b52);
      border-radius: 32px;
    }
  </style>
  <header>
    <h1>Sample accounts on test money</h1>
    <p>
      Tap Pay on the driver's phone, then Scan on the shop's. The shop's camera
      films the driver's code.
    </p>
  </header>
  <main>
    <section>
      <h2>Sample Driver</h2>
      <iframe name="driver" title="The driver's phone"></iframe>
    </section>
    <section>
      <h2>Sample Garage</h2>
      <iframe name="shop" title="The shop's phone"></iframe>
    </section>
  </main>
  <script type="module" src="/demo/page.js"></script>
</html>
