import { useCallback, useEffect, useState } from 'react';
import type {
  FieldPath,
  FieldValues,
  PathValue,
  UseFormReturn,
} from 'react-hook-form';
import { logError } from '../utils/logError';
import { useSession } from './useSession';

type SecretFieldName =
  `${string}${'password' | 'Password' | 'pin' | 'Pin'}${string}`;

interface FormDraftOptions<Values extends FieldValues> {
  /** The kind of form. One draft is stored per name. */
  name: string;
  /** What the form is about, such as a product id. A draft of another scope is ignored. */
  scope?: string;
  /** The fields to store, read on the first render. */
  fields: readonly Exclude<FieldPath<Values>, SecretFieldName>[];
  /** A draft last edited longer ago than this is ignored. */
  maxAgeMs?: number;
}

interface Draft<Values extends FieldValues> {
  scope?: string;
  savedAtMs: number;
  entries: [FieldPath<Values>, PathValue<Values, FieldPath<Values>>][];
}

/** Keeps a form's input across restarts. Call `clearDraft` once the form is submitted. */
export function useFormDraft<Values extends FieldValues>(
  {
    getValues,
    getFieldState,
    setValue,
    subscribe,
  }: Pick<
    UseFormReturn<Values>,
    'getValues' | 'getFieldState' | 'setValue' | 'subscribe'
  >,
  {
    name,
    scope,
    fields: initialFields,
    maxAgeMs = Infinity,
  }: FormDraftOptions<Values>,
) {
  const { storage } = useSession();
  const [fields] = useState<readonly FieldPath<Values>[]>(initialFields);
  const storageKey = `draft:${name}`;

  const saveDraft = useCallback(() => {
    const entries = fields.map(field => [field, getValues(field)]);
    storage
      .setItem(storageKey, { scope, savedAtMs: Date.now(), entries })
      .catch(logError);
  }, [fields, getValues, scope, storage, storageKey]);

  useEffect(() => {
    let isActive = true;
    let previousJson = JSON.stringify(getValues(fields));

    async function restoreDraft(): Promise<void> {
      const draft = await storage.getItem<Draft<Values>>(storageKey);
      if (
        !isActive ||
        !draft ||
        draft.scope !== scope ||
        Date.now() - draft.savedAtMs > maxAgeMs
      ) {
        return;
      }
      for (const [field, value] of draft.entries) {
        if (!getFieldState(field).isDirty) {
          setValue(field, value, { shouldDirty: true });
        }
      }
    }

    function saveChangedDraft(): void {
      // The form also notifies on submit, which must not recreate a cleared draft.
      const json = JSON.stringify(getValues(fields));
      if (json !== previousJson) {
        previousJson = json;
        saveDraft();
      }
    }

    restoreDraft().catch(logError);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: saveChangedDraft,
    });
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [
    fields,
    getFieldState,
    getValues,
    maxAgeMs,
    saveDraft,
    scope,
    setValue,
    storage,
    storageKey,
    subscribe,
  ]);

  const clearDraft = useCallback(
    () => storage.removeItem(storageKey).catch(logError),
    [storage, storageKey],
  );

  return { clearDraft, saveDraft };
}
