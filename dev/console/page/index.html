<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ramal dev console</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <header>
      <img src="mark.svg" alt="" width="36" height="36" />
      <h1>Ramal dev console</h1>
      <output id="current-mode" aria-label="Current provider mode"></output>
    </header>
    <p id="error" role="alert" hidden></p>
    <main>
      <div class="column">
        <section>
          <h2>Provider</h2>
          <p class="muted">
            What happens to new orders. A mode that delivers or refuses also
            settles the pending and stalled ones.
          </p>
          <form id="provider">
            <div
              id="modes"
              class="options"
              role="radiogroup"
              aria-label="Mode"
            ></div>
            <label class="field"
              >Delay in milliseconds
              <input
                id="delay"
                type="number"
                min="0"
                max="3600000"
                value="0"
                required
            /></label>
          </form>
        </section>
        <section>
          <h2>Availability</h2>
          <p class="muted">
            The provider reports an unticked product as unavailable and refuses
            its orders.
          </p>
          <div
            id="products"
            class="options"
            data-empty="The provider lists no products."
          ></div>
        </section>
      </div>
      <div class="column">
        <section>
          <h2>Mailbox</h2>
          <p class="muted">The latest 20 messages, newest first.</p>
          <div
            id="mail"
            class="list"
            tabindex="0"
            data-empty="No mail yet. Ask for a sign-in code or invite a business."
          ></div>
        </section>
        <section>
          <h2>Deliveries</h2>
          <p class="muted">
            The latest 20, newest first. Amounts are in minor units.
            <a href="/statement.csv" download>Download today’s statement</a> to
            reconcile it in the back office.
          </p>
          <div
            id="deliveries"
            class="list"
            tabindex="0"
            data-empty="Nothing delivered yet. Make a sale in the app."
          ></div>
        </section>
      </div>
    </main>

    <template id="mode-template">
      <label class="option"
        ><input type="radio" name="mode" /><span
          ><strong data-field="name"></strong>
          <small data-field="description"></small></span
      ></label>
    </template>
    <template id="product-template">
      <label class="option"
        ><input type="checkbox" /><span data-field="code"></span
      ></label>
    </template>
    <template id="mail-template">
      <article>
        <div class="row">
          <strong data-field="subject"></strong
          ><small data-field="time"></small>
        </div>
        <small data-field="recipient"></small>
        <pre data-field="text"></pre>
      </article>
    </template>
    <template id="delivery-template">
      <article>
        <div class="row">
          <strong data-field="title"></strong><span data-field="amount"></span>
        </div>
        <div class="row">
          <small data-field="reference"></small
          ><small data-field="time"></small>
        </div>
      </article>
    </template>
  </body>
</html>
