import { useToast } from '../../components';
import { BrandForm } from '../profile';
import { PageHeading } from './PageHeading';

export function BrandOnboardingScreen() {
  const toast = useToast();
  return (
    <BrandForm
      header={
        <PageHeading
          title="Introduce your brand"
          message="Our team reviews every brand, so creators know who’s hosting them."
        />
      }
      submitLabel="Submit for review"
      onSaved={() => toast.success('Application sent')}
    />
  );
}
