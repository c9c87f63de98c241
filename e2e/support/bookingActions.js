/** Selects tomorrow in the date strip, which is the screen's first radio group. */
export function selectTomorrow(page) {
  return page.getByRole('radiogroup').first().getByRole('radio').nth(1).click();
}

export function selectSlot(page, time) {
  return page.getByRole('radio', { name: new RegExp(`^${time}`) }).click();
}
