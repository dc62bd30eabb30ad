#pragma once

typedef bool BOOL;
typedef unsigned long NSUInteger;
typedef double NSTimeInterval;
#define YES true
#define NO false
#define nil nullptr

@protocol NSObject
@end

__attribute__((objc_root_class))
@interface NSObject<NSObject>
+ (instancetype)alloc;
- (instancetype)init;
@end

@interface NSString : NSObject
@property(readonly) const char* fileSystemRepresentation;
- (NSString*)stringByAppendingPathComponent:(NSString*)component;
@end

@interface NSNumber : NSObject
@property(readonly) NSUInteger unsignedIntegerValue;
@end

@interface NSDictionary : NSObject
- (id)objectForKeyedSubscript:(id)key;
@end

@interface NSError : NSObject
@end

@interface NSBundle : NSObject
@property(class, readonly) NSBundle* mainBundle;
@property(readonly) NSString* resourcePath;
@end

typedef NSString* NSNotificationName;

@interface NSNotification : NSObject
@property(readonly) NSDictionary* userInfo;
@end

@class NSOperationQueue;

@interface NSNotificationCenter : NSObject
@property(class, readonly) NSNotificationCenter* defaultCenter;
- (id<NSObject>)addObserverForName:(NSNotificationName)name
                            object:(id)object
                             queue:(NSOperationQueue*)queue
                        usingBlock:(void (^)(NSNotification*))block;
- (void)removeObserver:(id)observer;
@end

void NSLog(NSString* format, ...);

typedef NSObject* dispatch_queue_t;
dispatch_queue_t dispatch_get_main_queue();
void dispatch_async(dispatch_queue_t queue, void (^block)());
