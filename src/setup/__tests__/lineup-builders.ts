function createDraftPlayer(name) {
  return { id: name.toLowerCase(), name, nonRotating: false };
}

export const [AVA, NOAH, MIA, KAI, ISLA] = ['Ava', 'Noah', 'Mia', 'Kai', 'Isla'].map(
  createDraftPlayer,
);

/** The non-rotating player. */
export const SAM = { ...createDraftPlayer('Sam'), nonRotating: true };

/** By default the field is full. */
export function createLineup({ field = [], ...overrides }) {
  return { field, bench: [], unavailable: [], onFieldCount: field.length, ...overrides };
}
