import '@expo/metro-runtime';

import { registerApp } from '@/bootstrap/registerApp';
import { createNativeServices } from '@/services/createNativeServices';

registerApp(createNativeServices());
