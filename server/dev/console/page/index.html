<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pacewell dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="console.js"></script>
  </head>
  <body>
    <header>
      <h1>Pacewell <span>dev console</span></h1>
      <a href="api-reference/">API reference</a>
    </header>
    <p id="error" role="alert"></p>
    <main>
      <div>
        <section>
          <h2>API fault</h2>
          <div id="fault-modes"></div>
        </section>
        <section>
          <h2>Documents to review</h2>
          <ul id="documents" aria-label="Documents to review"></ul>
        </section>
        <section>
          <h2>Vehicles awaiting a device</h2>
          <ul id="vehicles" aria-label="Vehicles awaiting a device"></ul>
        </section>
        <section>
          <h2>Staff key for this run</h2>
          <code id="staff-key"></code>
        </section>
      </div>
      <section>
        <h2>Emails, texts, calls and pushes</h2>
        <ul id="messages" aria-label="Sent messages"></ul>
      </section>
    </main>
  </body>
</html>
