<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Shortroll</title>
        <style>
            html {
                color-scheme: light dark;
                font-family: system-ui, sans-serif;
            }
            body {
                margin: 0;
                overflow: hidden;
                background: color-mix(in srgb, Canvas 90%, gray);
            }
            #root {
                display: flex;
                height: 100dvh;
                max-width: 430px;
                margin: auto;
            }
            input,
            textarea {
                outline: none;
            }
            div:has(+ input[role='switch']) {
                background-color: white !important;
            }
            dialog {
                width: 250px;
                border: 0;
                border-radius: 20px;
                text-align: center;
            }
            dialog::backdrop {
                background: rgb(0 0 0 / 40%);
            }
            dialog h2 {
                margin: 4px 0;
                font-size: 17px;
            }
            dialog p {
                font-size: 13px;
            }
            dialog button {
                width: 100%;
                height: 44px;
                margin-top: 8px;
                border: 0;
                border-radius: 22px;
                font: inherit;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
