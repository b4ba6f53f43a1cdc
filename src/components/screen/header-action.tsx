import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../ui/button';
import type { IconName } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { useIsNarrow } from '../ui/use-layout';

type HeaderActionProps = Pick<ButtonProps, 'label' | 'look' | 'href' | 'onPress'> & {
  icon: IconName;
};

/** A labelled pill, which gives up its label where the title needs the room. */
export function HeaderAction({ look, ...props }: HeaderActionProps): ReactNode {
  return useIsNarrow() ? <IconButton {...props} /> : <Button pill look={look} {...props} />;
}
