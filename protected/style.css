/* The colours and shapes of components/ui/theme.js. */
:root {
    --primary: #0062ce;
    --primary-fill: #0071eb;
    --primary-soft: #e1eeff;
    --background: #f2f2f7;
    --surface: #ffffff;
    --border: #c7c7cc;
    --text: #000000;
    --muted: #636368;
    --error: #c9190f;
    --error-soft: #ffe9e7;
    --success: #19702f;
    --success-soft: #e1f6e6;
}

@media screen and (prefers-color-scheme: dark) {
    :root {
        --primary: #459fff;
        --primary-soft: #0f2944;
        --background: #000000;
        --surface: #1c1c1e;
        --border: #38383a;
        --text: #ffffff;
        --muted: #a1a1a8;
        --error: #ff6961;
        --error-soft: #3d1715;
        --success: #30d158;
        --success-soft: #11301a;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
}

[hidden],
p:empty,
ul:empty,
div:empty {
    display: none;
}

body {
    display: grid;
    gap: 16px;
    max-width: 760px;
    margin: auto;
    padding: clamp(16px, 5vh, 56px) 16px 32px;
    background: var(--background);
    color: var(--text);
    font:
        1rem/1.4 Inter,
        -apple-system,
        'Segoe UI',
        Roboto,
        Helvetica,
        sans-serif;
    overflow-wrap: anywhere;
}

main,
.card {
    display: grid;
    gap: 16px;
}

h1 {
    font-size: 1.375rem;
    font-weight: 600;
    line-height: 1.25;
    outline: none;
}

small,
footer,
.muted {
    color: var(--muted);
}

small,
footer,
label span {
    font-size: 0.8125rem;
}

footer {
    max-width: 380px;
    margin: auto;
    text-align: center;
}

.brand {
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: center;
    font-size: 1.125rem;
    font-weight: 600;
}

.card {
    padding: 16px;
    border-radius: 14px;
    background: var(--surface);
}

.narrow {
    width: 100%;
    max-width: 420px;
    margin: auto;
    padding: 28px 20px 24px;
    text-align: center;
}

.narrow h1 {
    margin-bottom: -8px;
}

.hint,
label {
    display: grid;
    gap: 4px;
    text-align: start;
}

.hint,
.problem,
.success {
    padding: 12px;
    border-radius: 8px;
    background: var(--background);
}

.problem {
    background: var(--error-soft);
    color: var(--error);
    text-align: start;
}

.success {
    background: var(--success-soft);
    color: var(--success);
}

label span {
    color: var(--muted);
    font-weight: 500;
}

input,
textarea,
button {
    min-height: 48px;
    padding: 12px;
    border: 0;
    border-radius: 8px;
    font: inherit;
}

input,
textarea {
    width: 100%;
    border: 1px solid var(--border);
    background: none;
    color: inherit;
    resize: vertical;
}

:is(input, textarea, button):focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 1px;
}

button {
    padding-inline: 20px;
    background: var(--primary-soft);
    color: var(--primary);
    font-weight: 600;
    cursor: pointer;
}

button.filled {
    background: var(--primary-fill);
    color: #ffffff;
}

button:hover {
    filter: brightness(0.96);
}

button:active {
    filter: brightness(0.88);
}

button:disabled {
    opacity: 0.5;
    cursor: default;
}

.actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.actions button {
    flex: 1 1 auto;
}

.letter header {
    display: grid;
    gap: 4px;
}

.letter iframe {
    width: calc(100% + 32px);
    height: 0;
    margin-inline: -16px;
    border: solid var(--border);
    border-width: 1px 0;
    box-sizing: content-box;
    color-scheme: light;
}

.files {
    display: grid;
    gap: 8px;
    padding: 0;
    list-style: none;
}

.files button {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12px;
    align-items: center;
    justify-content: space-between;
    width: 100%;
    padding-inline: 12px;
    background: var(--background);
    font-weight: 500;
    text-align: start;
}

@media print {
    body {
        display: block;
        max-width: none;
        padding: 0;
        background: none;
    }

    main,
    .letter {
        display: block;
    }

    .letter iframe {
        width: var(--measured-width);
    }

    .brand,
    .actions,
    .success,
    form.card,
    footer {
        display: none;
    }
}
