:root {
  color-scheme: light dark;
  --page: #f6f6f6;
  --card: #fff;
  --divider: #e0e0e0;
  --text: #000;
  --secondary: #626262;
  --success: #26702b;
  --warning: #8a5300;
  --danger: #b71c1c;
  --tone: var(--text);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #000;
    --card: #1c1c1c;
    --divider: #363636;
    --text: #fff;
    --secondary: #adadad;
    --success: #62c268;
    --warning: #ffa500;
    --danger: #ff8080;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  border-top: 6px solid #62c268;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.45 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header,
main,
footer {
  max-width: 52rem;
  margin: 0 auto;
  padding: 0 1rem;
}

header {
  padding-block: 2rem 1.25rem;
}

footer {
  padding-block: 2.5rem;
  text-align: center;
}

h1 {
  margin-block: 0.125rem 0.375rem;
  font-size: clamp(1.625rem, 5vw, 2.5rem);
  line-height: 1.2;
}

h2 {
  margin-block: 2rem 0.75rem;
  font-size: 1.0625rem;
}

h3 {
  font-size: 1rem;
  font-weight: 600;
}

p,
dt,
figcaption,
footer {
  color: var(--secondary);
}

dt,
figcaption,
footer,
article p,
.note,
.chip {
  font-size: 0.8125rem;
}

.company {
  color: var(--success);
  font-weight: 700;
}

.approved {
  --tone: var(--success);
}

.submitted {
  --tone: var(--warning);
}

.rejected,
.missed {
  --tone: var(--danger);
}

.scheduled {
  --tone: var(--secondary);
}

.figures div,
.empty,
article {
  padding: 0.875rem 1rem;
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--card);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-bottom: 0.75rem;
}

.figures div {
  display: flex;
  flex: 1 1 8rem;
  flex-direction: column-reverse;
  justify-content: flex-end;
}

dd {
  color: var(--tone);
  font-size: 1.625rem;
  font-weight: 700;
}

.tasks {
  display: grid;
  gap: 0.625rem;
}

article {
  border-left: 5px solid var(--tone);
  break-inside: avoid;
}

.summary {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: 0.75rem;
}

.chip {
  flex: none;
  padding: 0.125rem 0.5rem;
  border: 1px solid;
  border-radius: 4px;
  color: var(--tone);
  font-weight: 600;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(5.5rem, 17vw, 10rem), 1fr));
  gap: 0.5rem;
  margin-top: 0.75rem;
}

img {
  display: block;
  width: 100%;
  margin-bottom: 0.25rem;
  aspect-ratio: 1;
  border-radius: 6px;
  background: var(--divider);
  object-fit: cover;
}

.empty {
  margin-top: 2rem;
  padding-block: 3rem;
  text-align: center;
}

.unavailable {
  max-width: 32rem;
  padding-block: 20vh;
  text-align: center;
}

.unavailable h1 {
  font-size: 1.375rem;
}

.unavailable section + section {
  margin-top: 2rem;
  padding-top: 2rem;
  border-top: 1px solid var(--divider);
}
