import { useState } from 'react';
import * as v from 'valibot';

import { MAX_SHORT_TEXT_LENGTH } from '../../domain/inspection/limits';
import { textSettingSchema, type TextSettingName } from '../../domain/settings/settings';
import { useActions, useAppState } from '../../providers/AppStoreProvider';

interface TextSettingProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  characterLimit: number;
}

/** Returns the props of a `TextField` that saves its text, trimmed, on each valid change. */
export function useTextSetting(name: TextSettingName): TextSettingProps {
  const { updateSettings } = useActions();
  const savedText = useAppState((state) => state.settings[name]);
  const [typedText, setTypedText] = useState(savedText);

  function onChangeText(text: string): void {
    setTypedText(text);
    const { success, output } = v.safeParse(textSettingSchema, text);
    if (success && output !== savedText) void updateSettings({ [name]: output });
  }

  const result = v.safeParse(textSettingSchema, typedText);
  const fieldProps = { onChangeText, characterLimit: MAX_SHORT_TEXT_LENGTH };
  if (!result.success) return { ...fieldProps, value: typedText, error: result.issues[0].message };
  // Restoring a backup can replace the saved text while this screen is mounted.
  return { ...fieldProps, value: result.output === savedText ? typedText : savedText };
}
