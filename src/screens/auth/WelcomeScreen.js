import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button.js';
import { Logo } from '../../components/shell/Logo.js';
import { View } from '../../components/View';
import { FEATURES } from './features.js';
import { WelcomeSlide } from './WelcomeSlide.js';

function PageDots({ selectedIndex }) {
  return (
    <View
      accessible
      aria-label={`Page ${selectedIndex + 1} of ${FEATURES.length}`}
      role="img"
      className="mb-4 flex-row justify-center gap-2"
    >
      {FEATURES.map(({ title }, index) => (
        <View
          key={title}
          className={`h-2 rounded-full ${index === selectedIndex ? 'w-6 bg-primary' : 'w-2 bg-outline'}`}
        />
      ))}
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const { width } = useWindowDimensions();
  const pagerRef = useRef(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === FEATURES.length - 1;

  // Sign-in goes beneath sign-up, so that Back does not return to the slides.
  const openSignUp = () => navigation.reset({ routes: [{ name: 'SignIn' }, { name: 'SignUp' }] });
  const showNextSlide = () => pagerRef.current.scrollTo({ x: (slideIndex + 1) * width });

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <View className="min-h-16 flex-row items-center justify-between pl-5 pr-2">
        <Logo />
        {!isLastSlide && <Button variant="ghost" size="small" title="Skip" onPress={openSignUp} />}
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {FEATURES.map((feature) => (
          <WelcomeSlide key={feature.title} width={width} {...feature} />
        ))}
      </ScrollView>
      <View className="w-full max-w-form gap-2 self-center p-5">
        <PageDots selectedIndex={slideIndex} />
        <Button
          title={isLastSlide ? 'Get started' : 'Next'}
          onPress={isLastSlide ? openSignUp : showNextSlide}
        />
        <Button variant="ghost" title="Sign in" onPress={() => navigation.replace('SignIn')} />
      </View>
    </SafeAreaView>
  );
}
