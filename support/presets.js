/** Renders recommended-presets.json, which the app imports too. */

function createPresetCard({ name, description, params }) {
  const card = document.querySelector('#preset-template').content.cloneNode(true);
  card.querySelector('h3').textContent = name;
  card.querySelector('p').textContent = description;
  for (const cell of card.querySelectorAll('[data-param]')) {
    cell.prepend(params[cell.dataset.param]);
  }
  return card;
}

const response = await fetch('recommended-presets.json');
const presets = await response.json();
document.querySelector('#preset-list').replaceChildren(...presets.map(createPresetCard));
// The cards push later sections down, so a link to one of them must scroll again.
document.querySelector(':target')?.scrollIntoView();
