.card,
details {
  border: 1px solid var(--card-border);
  border-radius: 16px;
  background: var(--card);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: clamp(16px, 3vw, 20px);
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
  gap: 12px;
}

.steps {
  gap: 12px;
  padding: 0;
  counter-reset: step;
}

.steps h3 {
  display: flex;
  gap: 10px;
}

.steps h3::before {
  content: counter(step);
  counter-increment: step;
  flex: 0 0 28px;
  height: 28px;
  border-radius: 8px;
  background: var(--inset);
  color: var(--accent);
  font-size: 0.9375rem;
  line-height: 28px;
  text-align: center;
}

.button {
  align-self: start;
  padding: 12px 20px;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  text-decoration: none;
}

.button:is(:hover, :active),
summary:is(:hover, :active) {
  opacity: 0.85;
}

.badge {
  padding: 3px 8px;
  border-radius: 8px;
  background: color-mix(in srgb, var(--warning) 13%, transparent);
  color: var(--warning);
  font-size: 0.75rem;
  vertical-align: 1px;
}

.rows > div {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 16px;
}

.rows > div + div {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--card-border);
}

.rows dt {
  flex: 0 0 200px;
}

.rows dd {
  flex: 1 1 280px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  margin-top: auto;
  text-align: center;
}

.tiles > div {
  padding: 10px 2px;
  border-radius: 12px;
  background: var(--inset);
}

.tiles dt {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 400;
}

.tiles dd {
  color: var(--foreground);
  font-size: 1.125rem;
  font-weight: 700;
}

.figure {
  align-self: center;
  width: 100%;
  max-width: 440px;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.figure text {
  fill: var(--subdued);
  font-size: 14px;
  text-anchor: middle;
}

summary {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary::after {
  content: '';
  flex: 0 0 9px;
  height: 9px;
  margin: 6px 4px 0;
  border: solid var(--accent);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

details[open] summary::after {
  rotate: 225deg;
}

summary ~ * {
  margin: 0 16px 16px;
}
