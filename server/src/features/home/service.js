/** Joins the sections of every feature, loaded in parallel. */
export async function loadHome(context, { user }) {
  const sections = await Promise.all(
    context.features.map((feature) => feature.loadHomeSections?.(context, { user })),
  );
  return Object.assign({}, ...sections);
}
