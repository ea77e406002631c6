import { failRequests, setOffline, stallRequests, stubRequests } from '../support';

/**
 * Returns `scene` followed by its loading, error, offline and empty variants. `apiPath` is the
 * screen's main read; pass `emptyBody: null` for a screen that has no empty state.
 * @param {import('./capture').Scene} scene
 */
export function createStateScenes(
  scene,
  apiPath,
  { emptyBody = { items: [], nextCursor: null } } = {},
) {
  const createVariant = (suffix, prepare) => ({
    ...scene,
    name: `${scene.name}-${suffix}`,
    prepare,
    steps: undefined,
  });
  const offlineScene = {
    ...scene,
    name: `${scene.name}-offline`,
    async steps(context) {
      await scene.steps?.(context);
      await context.waitUntilIdle();
      await setOffline(context.page, true);
      await context.page
        .getByText(/^Offline/)
        .filter({ visible: true })
        .first()
        .waitFor();
    },
  };
  const emptyScene = createVariant('empty', ({ page }) => stubRequests(page, apiPath, emptyBody));
  return [
    scene,
    createVariant('loading', ({ page }) => stallRequests(page, apiPath)),
    createVariant('error', ({ page }) => failRequests(page, apiPath)),
    offlineScene,
    ...(emptyBody ? [emptyScene] : []),
  ];
}
