import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import * as z from 'zod';

import { createLocalFile, getLocation, pressButton, renderScreen, typeText } from '../../../test';
import { ApiError } from '../../api';
import {
  Button,
  CountryField,
  DateRangeField,
  HashtagsField,
  ImageField,
  LocationField,
  navigateBack,
  StackScreen,
  StringListField,
  TextField,
  useAppForm,
} from '..';

const schema = z.looseObject({ name: z.string().min(1).max(10) });

function TestForm({ onSubmit = jest.fn(), field: ExtraField, fieldProps }) {
  const form = useAppForm({ schema, defaultValues: { name: 'Maya' }, onSubmit });
  return (
    <StackScreen title="Form" footer={<Button label="Save" onPress={form.submit} />}>
      <TextField control={form.control} name="name" label="Name" multiline maxLength={10} />
      {ExtraField && <ExtraField control={form.control} name="extra" {...fieldProps} />}
    </StackScreen>
  );
}

/** Renders a form with `field`. Returns `submitForm`, which resolves with the submitted values. */
async function renderField(field, fieldProps, options) {
  const onSubmit = jest.fn();
  await renderScreen(
    <TestForm onSubmit={onSubmit} field={field} fieldProps={fieldProps} />,
    options,
  );
  return async function submitForm() {
    await pressButton('Save');
    await waitFor(() => expect(onSubmit).toHaveBeenCalled());
    return onSubmit.mock.calls[0][0];
  };
}

describe('useAppForm', () => {
  it('shows a validation error in the user’s words', async () => {
    await renderScreen(<TestForm />);
    await typeText('Name', 'A very long name');
    await pressButton('Save');
    expect(await screen.findByText('Use 10 characters or fewer.')).toBeVisible();
  });

  it('shows a server field error and keeps the typed value', async () => {
    const error = new ApiError({
      status: 422,
      message: 'Check the form.',
      fieldErrors: { name: 'Taken.' },
    });
    await renderScreen(<TestForm onSubmit={() => Promise.reject(error)} />);
    await typeText('Name', 'Noor');
    await pressButton('Save');
    expect(await screen.findByText('Taken.')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');
  });

  it('stays on an edited form when the user keeps editing', async () => {
    await renderScreen(<TestForm />);
    await typeText('Name', 'Noor');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getLocation().pathname).toBe('/screen');
  });

  it('leaves an edited form after Discard', async () => {
    await renderScreen(<TestForm />);
    await typeText('Name', 'Noor');
    await pressButton('Back');
    await pressButton('Discard');
    await waitFor(() => expect(getLocation().pathname).toBe('/'));
  });

  it('leaves without asking after a successful submit', async () => {
    const saveAndLeave = () => new Promise((resolve) => setTimeout(resolve)).then(navigateBack);
    await renderScreen(<TestForm onSubmit={saveAndLeave} />);
    await typeText('Name', 'Noor');
    await pressButton('Save');
    await waitFor(() => expect(getLocation().pathname).toBe('/'));
  });
});

describe('fields', () => {
  it('counts an emoji as one character', async () => {
    await renderScreen(<TestForm />);
    await typeText('Name', '🌍🌍🌍');
    expect(screen.getByText('3 / 10')).toBeVisible();
  });

  it('stores the code of a country found by its alias', async () => {
    const submitForm = await renderField(CountryField);
    await pressButton('Country');
    await typeText('Search countries', 'uk');
    await pressButton('United Kingdom');
    expect(await submitForm()).toMatchObject({ extra: 'GB' });
  });

  it('stores a picked range as local dates', async () => {
    const submitForm = await renderField(DateRangeField);
    await pressButton('Dates');
    const range = { startDate: new Date(2030, 2, 2), endDate: new Date(2030, 2, 3, 23, 59) };
    act(() => screen.UNSAFE_getByType(Calendar.type).props.onChange(range));
    await pressButton('Confirm dates');
    expect(await submitForm()).toMatchObject({ startDate: '2030-03-02', endDate: '2030-03-03' });
  });

  it('announces a picked range in full', async () => {
    await renderField(DateRangeField);
    await pressButton('Dates');
    const range = { startDate: new Date(2030, 2, 2), endDate: new Date(2030, 2, 3) };
    act(() => screen.UNSAFE_getByType(Calendar.type).props.onChange(range));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Saturday 2 March 2030 to Sunday 3 March 2030. 2 days',
    );
  });

  it('stores hashtags without "#"', async () => {
    const submitForm = await renderField(HashtagsField);
    await typeText('Hashtags', '#Lisbon, lisbon #東京');
    expect(await submitForm()).toMatchObject({ extra: ['Lisbon', '東京'] });
  });

  it('leaves blank rows out of a string list', async () => {
    const submitForm = await renderField(StringListField, { label: 'Dos', itemLabel: 'Do' });
    await pressButton('Add a do');
    await typeText('Do 1', 'Show the garden');
    await pressButton('Add a do');
    expect(await submitForm()).toMatchObject({ extra: ['Show the garden'] });
  });

  it('stores the storageKey of an uploaded image', async () => {
    const upload = { storageKey: 'key-1', signedUrl: '/files/key-1', thumbnailUrl: '/files/key-1' };
    const adapters = {
      mediaPicker: { pickPhotos: async () => ({ status: 'picked', files: [createLocalFile()] }) },
      fileStore: { uploadFile: async () => ({ status: 201, body: JSON.stringify(upload) }) },
    };
    const submitForm = await renderField(ImageField, { label: 'Photo' }, { adapters });
    await pressButton('Add photo');
    await screen.findByRole('button', { name: 'Change photo' });
    expect(await submitForm()).toMatchObject({ extra: 'key-1' });
  });

  it('offers Settings when photo access is denied', async () => {
    const adapters = {
      mediaPicker: { pickPhotos: async () => ({ status: 'denied', files: [] }) },
      openSettings: jest.fn(),
    };
    await renderField(ImageField, { label: 'Photo' }, { adapters });
    await pressButton('Add photo');
    await pressButton('Open Settings');
    await waitFor(() => expect(adapters.openSettings).toHaveBeenCalled());
  });

  it('explains the typed fallback when location is denied', async () => {
    const adapters = { location: { getCoordinates: async () => ({ status: 'denied' }) } };
    await renderField(LocationField, {}, { adapters });
    await pressButton('Use my location');
    expect(await screen.findByText(/Location access is off/)).toBeVisible();
  });
});
