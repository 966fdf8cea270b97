// A control is { title, onPress, isSelected }, where isSelected is an optional function.

/** Returns a control that switches fake[field] between offValue and onValue. */
export function createToggle(title, fake, field, [offValue, onValue] = [false, true]) {
  return {
    title,
    isSelected: () => fake[field] === onValue,
    onPress() {
      fake[field] = fake[field] === onValue ? offValue : onValue;
    },
  };
}

/** Returns one control for each value that fake[field] can have. */
export function createChoices(fake, field, titlesByValue) {
  return Object.entries(titlesByValue).map(([value, title]) => ({
    title,
    isSelected: () => fake[field] === value,
    onPress() {
      fake[field] = value;
    },
  }));
}
