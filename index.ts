import '@/integrations/random-source';
import 'expo-router/entry';
