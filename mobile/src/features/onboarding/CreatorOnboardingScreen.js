import { useToast } from '../../components';
import { CreatorForm } from '../profile';
import { PageHeading } from './PageHeading';

export function CreatorOnboardingScreen() {
  const toast = useToast();
  return (
    <CreatorForm
      header={
        <PageHeading
          title="Apply as a creator"
          message="Our team reviews every creator, so brands know who they’re hosting."
        />
      }
      submitLabel="Submit for review"
      onSaved={() => toast.success('Application sent')}
    />
  );
}
