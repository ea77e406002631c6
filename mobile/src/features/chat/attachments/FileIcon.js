import { View } from 'react-native';

import { Icon } from '../../../components';
import { createStyles } from '../../../theme';
import { findFileType } from './fileTypes';

/** A tile with the icon of the file's type, or with `icon` when one is given. */
export function FileIcon({ file, icon, size = 44 }) {
  const styles = useStyles();
  const type = findFileType(file);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 4.5 }]}>
      <Icon name={icon ?? type.icon} size={size * 0.58} color={icon ? 'onSurface' : type.color} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
}));
