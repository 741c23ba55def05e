import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaProblem } from '../device/localFiles';

/** `pick(picker)` runs `picker(onChosen)` and hands what it finds to `onPicked(files)`. */
export function usePicking(onPicked) {
  const { t } = useTranslation();
  const [{ isPreparing, problem }, setState] = useState({});

  async function pick(picker) {
    setState({});
    try {
      const files = await picker(() => setState({ isPreparing: true }));
      setState({});
      if (files.length > 0) onPicked(files);
    } catch (error) {
      const isExplained = error instanceof MediaProblem;
      setState({ problem: isExplained ? error : new MediaProblem(t('errors.unexpected')) });
    }
  }

  return { pick, isPreparing, problem, dismiss: () => setState({}) };
}
