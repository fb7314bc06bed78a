export function getKnob(container, name) {
  return container.getByRole('slider', { name, exact: true });
}
