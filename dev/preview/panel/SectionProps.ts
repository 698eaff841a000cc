import type { Preview } from '../Preview';

export interface SectionProps {
  preview: Preview;
  /** Runs `action`, then shows its effect or its error in the panel. */
  runAction(action: () => unknown): void;
}
