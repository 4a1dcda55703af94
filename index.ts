import { registerApp } from '@/app/register-app';
import { deviceServices } from '@/src/infrastructure/services.adapter';

registerApp(deviceServices);
