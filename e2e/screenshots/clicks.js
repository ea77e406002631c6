import { getButton } from '../support';

/** Returns `scene`, named with `suffix`, after clicking the first button of each name in turn. */
export function createClickScene(scene, suffix, ...buttonNames) {
  return {
    ...scene,
    name: `${scene.name}-${suffix}`,
    async steps({ page }) {
      for (const name of buttonNames) {
        await getButton(page, name).first().click();
      }
    },
  };
}
