import { getLimit, getSchema } from '../schemas';

it('measures a string in code points', () => {
  const bioSchema = getSchema('CreatorProfileInput').shape.bio;
  const limit = getLimit('CreatorProfileInput', 'bio');

  expect(bioSchema.safeParse('🌍'.repeat(limit)).success).toBe(true);
  expect(bioSchema.safeParse('🌍'.repeat(limit + 1)).success).toBe(false);
});

it('finds a limit through an array, a reference and a nullable type', () => {
  expect(getLimit('CreatorProfileInput', 'socialProfiles.0.url')).toBe(500);
});

it('names the field when it has no such limit', () => {
  expect(() => getLimit('CreatorProfileInput', 'nickname')).toThrow(
    'no maxLength for field nickname',
  );
});
