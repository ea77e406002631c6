import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../api';
import { Button, Column, Row, StackScreen, Text } from '../../components';
import { spacing } from '../../theme';
import { CampaignOverview } from './CampaignOverview';
import { PreviewSheet } from './PreviewSheet';
import { StepProgress } from './StepProgress';
import { STEPS } from './steps';
import { useCampaignForm } from './useCampaignForm';
import { useStepNavigation } from './useStepNavigation';

export function CampaignEditor({ title, campaign, brand, isBlank = false }) {
  const isOnline = useIsOnline();
  const form = useCampaignForm(campaign);
  const { step, stepIndex, isSequential, ...navigation } = useStepNavigation(isBlank);
  // Undefined until the cover is changed; null once it is removed.
  const [editedCover, setEditedCover] = useState(undefined);
  const cover = editedCover === undefined ? campaign.cover : editedCover;
  const [isPreviewing, setIsPreviewing] = useState(false);
  const mainAction = {
    draft: { label: 'Publish', onPress: form.publish },
    open: { label: 'Save changes', onPress: form.submit },
    closed: { label: 'Save and reopen', onPress: form.reopen },
  }[campaign.state];

  async function handleContinue() {
    if (await form.validateFields(step.fields)) navigation.goForward();
  }

  async function handleSave() {
    await form.submit();
    const invalidStep = STEPS.find(({ fields }) =>
      fields.some((field) => form.getFieldState(field).invalid),
    );
    if (invalidStep && invalidStep !== step) navigation.openOverview();
  }

  const saveButton = (step || campaign.state !== 'open') && (
    <Button
      variant="link"
      label={campaign.state === 'draft' ? 'Save draft' : 'Save'}
      disabled={!isOnline || form.isSubmitting}
      // On the overview, the footer's button shows the progress.
      loading={Boolean(step) && form.isSubmitting}
      onPress={handleSave}
      style={styles.save}
    />
  );
  const footer = step ? (
    <Button label={isSequential ? 'Next' : 'Done'} onPress={handleContinue} />
  ) : (
    <Row wrap align="flex-start">
      <Button
        variant="secondary"
        label="Preview"
        onPress={() => setIsPreviewing(true)}
        style={styles.preview}
      />
      <Button
        requiresConnection
        loading={form.isSubmitting}
        style={styles.mainAction}
        {...mainAction}
      />
    </Row>
  );

  return (
    <StackScreen
      // Each step starts scrolled to its top.
      key={stepIndex}
      title={isSequential ? `Step ${stepIndex + 1} of ${STEPS.length}` : (step?.label ?? title)}
      actions={saveButton}
      footer={footer}
      offlineMessage="Offline. Reconnect to save your changes."
      onBack={navigation.goBack}
    >
      {isSequential && <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />}
      {step ? (
        <>
          <Column gap="xs">
            <Text variant="headline">{step.heading}</Text>
            <Text muted>{step.description}</Text>
          </Column>
          <step.Fields
            form={form}
            campaign={campaign}
            cover={cover}
            onCoverChange={setEditedCover}
          />
        </>
      ) : (
        <CampaignOverview
          form={form}
          campaign={campaign}
          cover={cover}
          onOpenStep={navigation.openStep}
        />
      )}
      <PreviewSheet
        visible={isPreviewing}
        values={form.getValues()}
        cover={cover}
        brand={brand}
        slotsUsed={campaign.slotsUsed}
        onClose={() => setIsPreviewing(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: spacing.sm },
  preview: { flexGrow: 1 },
  mainAction: { flexGrow: 8 },
});
