import { useIsOnline } from '../../../api';
import { useAccount } from '../../../auth';
import { IconButton, useToast } from '../../../components';
import { useSetSaved } from './useSetSaved';

/**
 * The Save toggle of a campaign or brand. Only creators see it.
 *
 * @param {object} props
 * @param {'campaign' | 'brand'} props.targetType
 * @param {{id: string, isSaved: boolean}} props.target
 */
export function SaveButton({ targetType, target, name, variant = 'plain', style }) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const toast = useToast();
  const setSaved = useSetSaved(targetType, target.id);
  if (account?.role !== 'creator') return null;

  function handlePress() {
    if (isOnline) setSaved(!target.isSaved);
    else toast.error('Saving needs a connection.');
  }

  const savedColor = variant === 'overlay' ? 'accent' : 'accentText';
  return (
    <IconButton
      role="checkbox"
      aria-checked={target.isSaved}
      icon={target.isSaved ? 'bookmark' : 'bookmark-outline'}
      label={`Save ${name}`}
      variant={variant}
      color={target.isSaved ? savedColor : undefined}
      onPress={handlePress}
      style={style}
    />
  );
}
