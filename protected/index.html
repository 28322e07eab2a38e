<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title data-text="title">Protected message</title>
        <link rel="icon" href="/m/assets/logo.png" />
        <link rel="stylesheet" href="/m/assets/style.css" />
        <script type="module" src="/m/assets/main.js"></script>
    </head>
    <body>
        <header class="brand"><img src="/m/assets/logo.png" alt="" width="28" height="28" />Letterlock</header>
        <main>
            <noscript
                ><p class="card narrow">The message is decrypted in your browser, which needs JavaScript.</p></noscript
            >
        </main>
        <footer data-text="footer"></footer>

        <template id="ending">
            <section class="card narrow">
                <h1 data-part="title"></h1>
                <p class="muted" data-part="message"></p>
            </section>
        </template>

        <template id="gate">
            <form class="card narrow" data-part="form">
                <h1 data-text="title"></h1>
                <p class="muted" data-part="sender"></p>
                <p class="hint"><small data-text="hint"></small><bdi data-part="hint"></bdi></p>
                <label
                    ><span data-text="password"></span
                    ><input type="password" autocomplete="off" required aria-describedby="problem" data-part="password"
                /></label>
                <p id="problem" class="problem" role="alert" data-part="problem"></p>
                <button class="filled" data-text="open" data-part="submit"></button>
                <small data-part="expiry"></small>
            </form>
        </template>

        <template id="message">
            <article class="card letter">
                <header data-part="heading">
                    <h1 dir="auto" tabindex="-1" data-part="subject"></h1>
                    <p><bdi data-part="from"></bdi></p>
                    <small data-part="details"></small>
                </header>
                <small class="note" data-text="remoteBlocked" data-part="remote"></small>
                <iframe
                    sandbox="allow-same-origin allow-modals allow-popups allow-popups-to-escape-sandbox"
                    data-part="body"
                ></iframe>
                <ul class="files" data-part="files"></ul>
                <div class="actions">
                    <button class="filled" data-text="answer.start" data-part="answer"></button>
                    <button data-text="save" data-part="save"></button>
                    <button data-text="print" data-part="print"></button>
                </div>
            </article>
            <p class="success" role="status" data-part="status"></p>
            <div data-part="reply"></div>
        </template>

        <template id="file">
            <li>
                <button type="button" data-part="button">
                    <bdi data-part="name"></bdi><small data-part="note"></small>
                </button>
            </li>
        </template>

        <template id="answer">
            <form class="card" data-part="form">
                <label
                    ><span data-text="answer.label"></span
                    ><textarea rows="7" dir="auto" required data-part="text"></textarea>
                </label>
                <ul class="files" data-part="files"></ul>
                <input type="file" multiple hidden data-part="picker" />
                <p class="problem" role="alert" data-part="problem"></p>
                <div class="actions">
                    <button class="filled" data-text="answer.send" data-part="submit"></button>
                    <button type="button" data-text="answer.attach" data-part="attach"></button>
                </div>
                <small data-part="note"></small>
            </form>
        </template>
    </body>
</html>
