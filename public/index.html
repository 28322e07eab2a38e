<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <meta name="color-scheme" content="light dark" />
        <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f2f2f7" />
        <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#000000" />
        <title>Letterlock</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                overscroll-behavior-y: none;
                background: #f2f2f7;
                -webkit-font-smoothing: antialiased;
            }
            #root {
                display: flex;
            }
            /* A spinner while the app's code is on its way, unless it comes at once. */
            #root:empty::after {
                content: '';
                width: 20px;
                height: 20px;
                margin: auto;
                border: 3px solid #8e8e9340;
                border-top-color: #8e8e93;
                border-radius: 50%;
                opacity: 0;
                animation: waiting 0.8s linear 0.5s infinite;
            }
            @keyframes waiting {
                from {
                    opacity: 1;
                }
                to {
                    opacity: 1;
                    rotate: 1turn;
                }
            }
            * {
                scrollbar-width: thin;
            }
            input:placeholder-shown {
                text-overflow: ellipsis;
            }
            :focus-visible {
                outline: 2px solid #007aff;
                outline-offset: -2px;
            }
            /* The inner line keeps the ring visible on a blue button. */
            #root button:focus-visible,
            [aria-modal] button:focus-visible {
                box-shadow: inset 0 0 0 4px Canvas;
            }
            /* A text field shows its focus on the box around it. */
            :is(input, textarea, [tabindex='-1']):focus-visible {
                outline: none;
            }
            label:has(:focus-visible) {
                outline: 2px solid #007aff;
                outline-offset: -2px;
            }
            @media (prefers-color-scheme: dark) {
                body {
                    background: #000000;
                }
            }
            @media (prefers-reduced-motion: reduce) {
                :not([role='progressbar'] *) {
                    animation: none !important;
                    transition: none !important;
                }
            }
        </style>
    </head>
    <body>
        <noscript>Letterlock encrypts mail in your browser, which needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
