:root {
    color-scheme: light dark;
    --ground: #f2f2f7;
    --surface: #fff;
    --border: #c7c7cc;
    --muted: #636366;
    --link: #0062cc;
}
@media (prefers-color-scheme: dark) {
    :root {
        --ground: #000;
        --surface: #1c1c1e;
        --border: #38383a;
        --muted: #98989f;
        --link: #409cff;
    }
}
body {
    max-width: 42rem;
    margin: 0 auto;
    padding: 2rem 1rem;
    background: var(--ground);
    font:
        1rem/1.4 system-ui,
        sans-serif;
    overflow-wrap: anywhere;
}
h1 {
    margin: 0;
    font-size: 2rem;
    line-height: 1.2;
}
h2 {
    margin: 0 auto 0 0;
    font-size: 1.3rem;
}
h3 {
    margin: 1.5rem 1rem 0.4rem;
    color: var(--muted);
    font-size: 0.8rem;
    letter-spacing: 0.03em;
    text-transform: uppercase;
}
h3[aria-current] {
    color: var(--link);
}
a {
    display: inline-block;
    min-width: 2.75rem;
    color: var(--link);
    line-height: 2.75rem;
    text-decoration: none;
}
a:hover {
    text-decoration: underline;
}
nav {
    display: flex;
    align-items: center;
    margin-top: 1rem;
}
nav a {
    font-size: 1.75rem;
    text-align: center;
}
ul {
    margin: 0;
    padding: 0 0 0 1rem;
    border-radius: 0.75rem;
    background: var(--surface);
    list-style: none;
}
li {
    display: flex;
    gap: 0.75rem;
    padding: 0.75rem 1rem 0.75rem 0;
}
li + li {
    border-top: 0.5px solid var(--border);
}
li > :first-child {
    flex: 0 0 4.75rem;
    font-size: 0.9rem;
    font-variant-numeric: tabular-nums;
}
li > :last-child {
    flex: 1;
    min-width: 0;
    padding-left: 0.75rem;
    border-left: 3px solid var(--calendar);
}
p {
    margin: 0;
    white-space: pre-line;
    unicode-bidi: plaintext;
}
.quiet {
    color: var(--muted);
    font-size: 0.9rem;
}
.note {
    margin: 2.5rem 0;
    color: var(--muted);
    text-align: center;
}
