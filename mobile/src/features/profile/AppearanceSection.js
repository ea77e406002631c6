import { ChoiceGroup, Section } from '../../components';
import { useAppearanceStore } from '../../theme';
import { useChangeAppearance } from './appearance';

const OPTIONS = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function AppearanceSection() {
  const appearance = useAppearanceStore((state) => state.appearance);
  const changeAppearance = useChangeAppearance();
  return (
    <Section title="Appearance">
      <ChoiceGroup
        label="Appearance"
        variant="tiles"
        options={OPTIONS}
        value={appearance}
        onChange={changeAppearance}
      />
    </Section>
  );
}
