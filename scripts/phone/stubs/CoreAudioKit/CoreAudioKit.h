#pragma once

#import <AudioToolbox/AudioToolbox.h>

@class AUAudioUnitViewConfiguration;

@interface AUAudioUnit (ViewConfiguration)
- (NSIndexSet*)supportedViewConfigurations:(NSArray<AUAudioUnitViewConfiguration*>*)configurations;
@end
