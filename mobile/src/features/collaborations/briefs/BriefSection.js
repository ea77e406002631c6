import { Section } from '../../../components';
import { EntryCard } from './EntryCard';
import { getLatestEntry } from './history';

/** The current brief, if there is one. `action` goes beside its heading. */
export function BriefSection({ collaboration, action }) {
  const brief = getLatestEntry(collaboration.briefVersions, 'brief');
  if (!brief) return null;
  return (
    <Section title={`Brief · version ${brief.version}`} action={action}>
      <EntryCard collaboration={collaboration} entry={brief} hasByline={false} />
    </Section>
  );
}
