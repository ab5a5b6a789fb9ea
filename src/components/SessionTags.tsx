import type { ReactElement } from 'react';

import { colors } from '../theme';
import type { Session } from '../types';
import { SOURCE_LABELS } from '../utils/labels';
import { CameraIcon, PencilIcon } from './icons';
import { Tag, type TagSize } from './Tag';

const SOURCE_STYLES = {
  camera: { icon: CameraIcon, color: colors.mint },
  manual: { icon: PencilIcon, color: colors.dataText },
};

interface SessionTagsProps {
  session: Session;
  size?: TagSize;
}

export function SessionTags({ session, size }: SessionTagsProps): ReactElement {
  return (
    <>
      <Tag label={SOURCE_LABELS[session.source]} size={size} {...SOURCE_STYLES[session.source]} />
      {session.edited && <Tag label="edited" color={colors.dataText} size={size} />}
    </>
  );
}
