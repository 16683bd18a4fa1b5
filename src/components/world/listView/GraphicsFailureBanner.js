import { Banner } from '../../ui/Banner.js';
import { useViewMode } from '../ViewModeProvider.js';

/** Explains why list view has replaced the scene. */
export function GraphicsFailureBanner() {
  const { hasGraphicsFailed, setIsListView } = useViewMode();
  if (!hasGraphicsFailed) return null;
  return (
    <Banner
      icon="cube-off-outline"
      message="3D isn't working on this phone right now. You can do everything from this list."
      actionLabel="OK"
      onAction={() => setIsListView(true)}
    />
  );
}
