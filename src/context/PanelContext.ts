import { createContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { InstanceLink } from '../modules/plugin/instanceLink';
import type { PanelStore } from '../modules/plugin/panelStore';
import type { PluginInstance } from '../modules/plugin/pluginInstance';
import type { WithPlugin } from '../modules/plugin/pluginSlice';
import type { SharedContainer } from '../modules/plugin/sharedContainer';
import { useRequiredContext } from './useRequiredContext';

/** What the plug-in's panel has in place of the app's services. */
export interface PanelServices {
  readonly instance: PluginInstance;
  readonly link: InstanceLink;
  readonly sharedContainer: SharedContainer;
}

export const PanelContext = createContext<PanelServices | null>(null);

export function usePanelServices(): PanelServices {
  return useRequiredContext(PanelContext, 'PanelContext');
}

export const usePanelDispatch = useDispatch.withTypes<PanelStore['dispatch']>();
export const usePanelSelector = useSelector.withTypes<WithPlugin>();
