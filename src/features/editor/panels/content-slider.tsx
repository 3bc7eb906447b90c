import type { ComponentProps, ReactElement } from 'react';

import { Slider } from '../../../components/slider';
import type { ContentRecipe } from '../../../core/design/regions';
import { useEditor } from '../editor-context';

type ContentSliderProps = Omit<ComponentProps<typeof Slider>, 'onPreview' | 'onChange'> & {
  createRecipe: (value: number) => ContentRecipe;
};

/** A slider that previews live, and whose drag is one undo step. */
export function ContentSlider({ createRecipe, ...props }: ContentSliderProps): ReactElement {
  const editor = useEditor();
  return (
    <Slider
      {...props}
      onPreview={(value) => editor.previewContent(createRecipe(value))}
      onChange={(value) => editor.updateContent(createRecipe(value))}
    />
  );
}
