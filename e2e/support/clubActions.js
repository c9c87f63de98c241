export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Clicks a button, and then the button with the same name in its confirmation sheet. */
export async function clickAndConfirm(page, name) {
  await clickButton(page, name);
  await clickButton(page.getByRole('dialog'), name);
}
