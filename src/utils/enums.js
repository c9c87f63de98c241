export const LEVELS = ['amateur', 'semi_pro', 'pro'];

export const COURT_SURFACES = ['clay', 'hard', 'grass', 'carpet'];
