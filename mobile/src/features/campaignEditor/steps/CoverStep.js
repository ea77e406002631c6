import { Column, Fact, ImageField } from '../../../components';

export function CoverStep({ form, cover, onCoverChange }) {
  return (
    <>
      <ImageField
        optional
        control={form.control}
        name="coverKey"
        label="Cover photo"
        shape="cover"
        image={cover}
        onImageChange={onCoverChange}
      />
      <Column gap="md">
        <Fact
          icon="crop-landscape"
          label="Shoot it wide"
          value="Covers are cropped to landscape, so keep the subject near the middle."
        />
        <Fact
          icon="weather-sunny"
          label="Show what they’ll film"
          value="The view, the room or the table in natural light, without text or logos."
        />
      </Column>
    </>
  );
}
