export const THEME_CHOICES = ['automatic', 'sand', 'dark', 'rose'];

export const createAppearance = storage =>
  storage.store('appearance', {
    version: 1,
    initial: { theme: 'automatic' },
    isValid: ({ theme }) => THEME_CHOICES.includes(theme),
  });
