import { useState } from 'react';

import { useAdapters } from '../../adapters';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { ListRow } from '../base/ListRow';
import { useConfirm } from '../overlays/ConfirmDialog';
import { Field } from './Field';
import { useField } from './useField';

const FAILURE_HINTS = {
  denied: 'Location access is off, so we’ll match on the city and country you type.',
  unavailable: 'We couldn’t find your location, so we’ll match on the city and country you type.',
};

/**
 * "Use my location": stores the device's coordinates in the fields `lat` and `lng`.
 *
 * @param {object} props
 * @param {object} [props.confirmation] `confirm` options for a question to ask first.
 */
export function LocationField({ control, hint, confirmation, style }) {
  const { location } = useAdapters();
  const confirm = useConfirm();
  const { frameRef, ...lat } = useField({ control, name: 'lat' });
  const lng = useField({ control, name: 'lng' });
  const [status, setStatus] = useState('idle');

  function setCoordinates(coordinates) {
    lat.onChange(coordinates.lat);
    lng.onChange(coordinates.lng);
  }

  async function handleLocate() {
    if (confirmation && !(await confirm(confirmation))) return;
    setStatus('locating');
    const result = await location.getCoordinates();
    setStatus(result.status);
    if (result.status === 'granted') setCoordinates(result);
  }

  return (
    <Field
      ref={frameRef}
      hint={FAILURE_HINTS[status] ?? hint}
      error={lat.error ?? lng.error}
      style={style}
    >
      {typeof lat.value === 'number' ? (
        <Card padded={false}>
          <ListRow
            icon="map-marker-check-outline"
            title="Location added"
            trailing={
              <Button
                variant="link"
                label="Remove"
                aria-label="Remove location"
                onPress={() => setCoordinates({ lat: null, lng: null })}
              />
            }
            style={{ paddingVertical: 0 }}
          />
        </Card>
      ) : (
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label="Use my location"
          loading={status === 'locating'}
          onPress={handleLocate}
        />
      )}
    </Field>
  );
}
