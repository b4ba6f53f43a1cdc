export { BackendScreen as default } from '@/components/settings/backend-screen';
