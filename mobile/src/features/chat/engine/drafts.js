import { selectDraft } from './state';

// Android cannot read back a value over 2 MB, and one long paste would then fail every launch.
export const MAX_SAVED_DRAFT_LENGTH = 20_000;

/** The persisted composer text of each conversation. */
export function createDrafts({ store, records, sendMessage }) {
  const collection = records.getCollection('draft');

  const getDraft = (conversationId) => selectDraft(store.getState(), conversationId);

  async function load() {
    const savedDrafts = await collection.readAll();
    store.setState((state) => ({ drafts: { ...savedDrafts, ...state.drafts } }));
  }

  function setDraft(conversationId, text) {
    store.setState((state) => ({ drafts: { ...state.drafts, [conversationId]: text } }));
    records.schedule(() =>
      text
        ? collection.write(conversationId, text.slice(0, MAX_SAVED_DRAFT_LENGTH))
        : collection.remove(conversationId),
    );
  }

  /** Clears the draft at once, so that text typed while the message is being saved is kept. */
  async function sendDraft(conversationId) {
    const text = getDraft(conversationId);
    if (!text.trim()) return;
    const sending = sendMessage({ conversationId, text });
    setDraft(conversationId, '');
    try {
      await sending;
    } catch (error) {
      setDraft(conversationId, text + getDraft(conversationId));
      throw error;
    }
  }

  return { load, setDraft, sendDraft };
}
