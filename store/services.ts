import { create } from 'zustand';
import type { Services } from '@/api/services';

export const useServices = create<Services>(() => ({}));

export const provideServices = (services: Services) => useServices.setState(services, true);
