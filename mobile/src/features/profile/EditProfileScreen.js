import { useAccount } from '../../auth';
import { navigateBack, useToast } from '../../components';
import { BrandForm } from './BrandForm';
import { CreatorForm } from './CreatorForm';

export function EditProfileScreen() {
  const toast = useToast();
  const Form = useAccount().role === 'brand' ? BrandForm : CreatorForm;

  function handleSaved() {
    toast.success('Profile saved');
    navigateBack();
  }

  return <Form title="Edit profile" submitLabel="Save changes" onSaved={handleSaved} />;
}
