import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import type { EditorForm } from '../domain/editor/editorSnapshot';
import { useActions } from '../providers/AppStoreProvider';

/** Returns a form that starts with the editor's values and copies each change to its snapshot. */
export function useEditorForm<Values extends EditorForm['values'], Output>(
  session: { id: string; form: { values: Values } },
  schema: GenericSchema<Values, Output>,
): UseFormReturn<Values, unknown, Output> {
  const { setEditorValues } = useActions();
  const form = useForm<Values, unknown, Output>({
    defaultValues: session.form.values as DefaultValues<Values>,
    // The package's valibot resolver would bundle a second, CommonJS copy of valibot.
    resolver: standardSchemaResolver(schema),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // react-hook-form mutates its values in place.
        callback: ({ values }) => setEditorValues(session.id, structuredClone(values)),
      }),
    [subscribe, setEditorValues, session.id],
  );
  return form;
}
