import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { IconTile } from '../ui/IconTile.js';
import { useEditor } from './editorContext.js';
import { ITEM_KINDS } from './itemText.js';

/** The picture at the start of an item's ListRow. */
export function ItemPicture({ item }) {
  const { propsById, contentById } = useEditor().resources;
  if (item.avatar) return <AvatarPortrait avatar={item.avatar} size={sizes.portrait} />;
  const source = propsById.get(item.propId) ?? contentById.get(item.contentId);
  if (!source) return <IconTile icon={ITEM_KINDS[item.kind].icon} />;
  return <Image aria-hidden source={source.thumbnailUrl} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
    backgroundColor: colors.actionTint,
  },
});
