* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1100px;
  margin: auto;
  padding: 0 12px 32px;
  background: var(--ground);
  color: var(--ink);
  font:
    15px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
p {
  white-space: pre-line;
}
h1 {
  font-size: 24px;
  font-weight: 900;
}
h2 {
  color: var(--muted);
  font-size: 13px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 8px 0;
}
nav a {
  padding: 12px;
  color: var(--brandText);
  font-weight: 700;
  text-decoration: none;
}
nav a:active {
  opacity: 0.7;
}
nav .wordmark {
  margin-right: auto;
  padding: 6px 4px;
  font-size: 24px;
  font-weight: 900;
}
nav .wordmark span {
  color: var(--ink);
}
nav .button {
  border-radius: 16px;
  background: var(--brand);
  color: var(--onBrand);
}

main,
article {
  display: grid;
  grid-template-columns: 100%;
  gap: 16px;
}
article {
  overflow: hidden;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--card);
}
header {
  display: flex;
  gap: 12px;
  margin: -16px -16px 0;
  padding: 16px;
}
header img {
  flex: none;
  width: 56px;
  height: 56px;
  padding: 4px;
  border-radius: 10px;
  background: var(--white);
  object-fit: contain;
}
.shop {
  font-size: 18px;
  font-weight: 800;
}
.about {
  padding: 0 4px;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 12px;
}
.callout {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--well);
}
.callout h2 {
  color: var(--ink);
  font-size: 18px;
}
.totals {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 16px 32px;
}
.totals > div {
  flex: 0 1 400px;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 4px 8px;
}
dl div:last-child {
  border-top: 1px solid var(--line);
  font-size: 18px;
  font-weight: 900;
}
.totals h2 {
  padding: 0 8px;
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 8px;
  font-weight: 400;
  text-align: left;
  vertical-align: top;
}
th {
  background: var(--well);
}
tr {
  border-bottom: 1px solid var(--line);
}
.figure {
  text-align: right;
}
:not(.dense) > table .figure {
  overflow-wrap: normal;
}
.dense {
  overflow-x: auto;
  font-size: 13px;
}
.dense th {
  min-width: 112px;
}

.strong,
p.success {
  font-weight: 700;
}
.muted {
  color: var(--muted);
}
p.warning {
  color: var(--warning);
}
p.success {
  color: var(--success);
}
.lit {
  background: var(--successSoft);
}

@media (max-width: 640px) {
  .folding tr {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 4px 12px;
    padding: 8px 0;
  }
  .folding :is(th, td) {
    min-width: 0;
    padding: 0;
    background: none;
  }
  .folding .words {
    grid-column: 1 / -1;
    width: 100%;
  }
  .folding td.figure::before {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
    color: var(--muted);
    content: attr(data-label);
    font-size: 12px;
  }
  .folding:not(.dense) thead {
    display: none;
  }
  .folding .figure:not(:last-child),
  .dense .figure {
    text-align: left;
  }
  .dense tr {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(96px, 1fr));
    gap: 8px;
  }
  .dense .words p:first-child {
    font-size: 15px;
    font-weight: 700;
  }
}
