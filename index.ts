import '@/integrations/message-event';
import '@/integrations/random-source';
import 'expo-router/entry';
