/** String children become text nodes, so a client's text is never parsed as HTML. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function createButton(label, runAction) {
  async function handleClick() {
    const errorElement = document.getElementById('error');
    errorElement.textContent = '';
    await runAction().catch((error) => {
      errorElement.textContent = error.message;
    });
  }
  return createElement('button', { onclick: handleClick }, label);
}

/** Renders `items` only when they have changed, so that polling does not erase typed text. */
export function renderList(listId, items, renderItem) {
  const list = document.getElementById(listId);
  const snapshot = JSON.stringify(items);
  if (list.renderedSnapshot === snapshot) return;
  list.renderedSnapshot = snapshot;
  list.replaceChildren(
    ...items.map((item, index) => createElement('li', {}, ...renderItem(item, index))),
  );
}
