import { disconnectPage, EMPTY_PAGE, failRequests, stallRequests, stubRequests } from '../support';

/** A scene step that cuts the connection once the screen has loaded, and waits for the banner. */
export async function goOffline({ page, waitUntilIdle }) {
  await waitUntilIdle();
  await disconnectPage(page);
}

/**
 * Returns `scene` followed by its loading, error, offline and empty variants. `apiPath` is the
 * screen's main read; pass `emptyBody: null` for a screen that has no empty state.
 * @param {import('./capture').Scene} scene
 */
export function createStateScenes(scene, apiPath, { emptyBody = EMPTY_PAGE } = {}) {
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
      await goOffline(context);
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
