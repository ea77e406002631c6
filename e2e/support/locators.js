// `scope` is a page or a locator. A string `name` must match exactly.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope, name) {
  return getButton(scope, name).click();
}

/** Returns the card whose accessible name is `name`. */
export function getCard(scope, name) {
  return scope.getByRole('group', { name, exact: true });
}
